import { colors } from '../theme';
import { Copy } from './Copy';

/** A title on navy, under a line of orange capitals. */
export function Headline({ eyebrow, title }) {
  return (
    <>
      <Copy variant="capitals" color={colors.orange}>
        {eyebrow}
      </Copy>
      <Copy variant="title" color={colors.white}>
        {title}
      </Copy>
    </>
  );
}
