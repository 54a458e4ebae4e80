/** A closed browser tab runs nothing. */
export async function scheduleBackgroundRounds(): Promise<void> {}
