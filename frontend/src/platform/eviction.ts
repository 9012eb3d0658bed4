/** Whether the system may clear the stored diary for being unused. An installed app's is safe. */
export const mayBeEvicted: boolean = false
