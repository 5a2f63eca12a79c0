import { Button } from './Button';
import { Copy } from './Copy';

/** A button that is off while there is an `obstacle`, and says what that is. */
export function GuardedButton({ obstacle, ...button }) {
  return (
    <>
      {obstacle && (
        <Copy variant="small" centered>
          {obstacle}
        </Copy>
      )}
      <Button {...button} disabled={Boolean(obstacle)} />
    </>
  );
}
