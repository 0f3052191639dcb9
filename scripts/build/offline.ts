export async function addOfflineStart(_output: string): Promise<void> {}
