// A closed tab runs nothing, and an open one keeps its socket.

export function defineBackgroundWork(): void {}

export async function allowBackgroundWork(): Promise<void> {}
