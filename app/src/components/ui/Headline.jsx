import { colors } from '../../theme';
import { Typography } from './Typography';

/** A title on navy, under a line of orange capitals. */
export function Headline({ eyebrow, title }) {
  return (
    <>
      <Typography variant="capitals" color={colors.accent}>
        {eyebrow}
      </Typography>
      <Typography variant="title" color={colors.textOnPrimary}>
        {title}
      </Typography>
    </>
  );
}
