// What a parent can do about stored data that cannot be read. Gives 'saved', 'unsaved' or 'refused'.
export const createRepairActions = ({ log, storage, parentSession }) => ({
  setAsideUnreadable: parentSession.guarded(() =>
    storage.setAside().then(
      () => 'saved',
      (error) => log.asProblem(error, 'unsaved').code,
    ),
  ),
});
