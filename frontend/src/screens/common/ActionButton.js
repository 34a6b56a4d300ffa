import { Button, ErrorNotice } from '../../components/ui/index.js';

/** A Button that runs `action`, from useAction, below that action's error. */
export function ActionButton({ action, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button onPress={action.run} busy={action.isBusy} {...buttonProps} />
    </>
  );
}
