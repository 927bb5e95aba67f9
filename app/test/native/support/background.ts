// Stands in for expo-background-task. Like the library, it registers only a task that has been defined.
import { hardware } from './hardware';

export const { BackgroundTaskResult, BackgroundTaskStatus } = jest.requireActual(
  'expo-background-task/build/BackgroundTask.types',
);

/** The system remembers these between launches. */
export const registeredTasks: Set<string> = (globalThis.registeredTasks ??= new Set());

export const getStatusAsync = async () => BackgroundTaskStatus.Available;

export async function registerTaskAsync(name: string) {
  if (!hardware.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registeredTasks.add(name);
}

export async function unregisterTaskAsync(name: string) {
  registeredTasks.delete(name);
}
