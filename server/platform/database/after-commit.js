/**
 * Sequelize calls a transaction's `afterCommit` hooks even when its commit fails, which would announce
 * changes that were never stored. The `write` given here calls them only after a success.
 */
export function withHooksOnSuccess(write) {
  let onDropped;
  return {
    async write(work) {
      const hooks = [];
      let isCommitting = false;
      const result = await write(async (transaction) => {
        transaction.afterCommit = (hook) => void hooks.push(hook);
        const outcome = await work(transaction);
        isCommitting = true;
        return outcome;
      }).catch((error) => {
        if (isCommitting && hooks.length > 0) onDropped?.();
        throw error;
      });
      for (const hook of hooks) await hook();
      return result;
    },

    /** Sets what to call when a failed commit leaves hooks uncalled. */
    onHooksDropped: (listener) => void (onDropped = listener),
  };
}
