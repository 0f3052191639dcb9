export async function buildViewer(_output: string): Promise<void> {}
