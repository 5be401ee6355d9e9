/**
 * Makes `work` a supporter's action: refused while locked, and explained when it fails.
 * The action resolves to whether it succeeded.
 */
export const supporterAction =
  ({ actions }, work, fallbackReason) =>
  async (...args) => {
    try {
      actions.lock.requireUnlocked();
      await work(...args);
      return true;
    } catch (error) {
      await actions.messages.report(error, fallbackReason);
      return false;
    }
  };
