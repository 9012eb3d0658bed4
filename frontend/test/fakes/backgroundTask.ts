// Stands in for expo-task-manager and expo-background-task. Tasks are set up on import, so they outlive a test.
const defined = new Map()
const registered = new Set()

export const BackgroundTaskResult = { Success: 1, Failed: 2 }

export const defineTask = (name, task) => void defined.set(name, task)
export const unregisterTaskAsync = async (name) => void registered.delete(name)

export async function registerTaskAsync(name) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`)
    registered.add(name)
}

/** For tests: the system grants time to every registered task. Gives their results. */
export const runBackgroundTasks = () => Promise.all([...registered].map((name) => defined.get(name)({})))
