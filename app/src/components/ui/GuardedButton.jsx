import { Button } from './Button';
import { Typography } from './Typography';

/** A button that is off while there is an `obstacle`, and says what that is. */
export function GuardedButton({ obstacle, ...button }) {
  return (
    <>
      {obstacle && (
        <Typography variant="small" centered>
          {obstacle}
        </Typography>
      )}
      <Button {...button} disabled={Boolean(obstacle)} />
    </>
  );
}
