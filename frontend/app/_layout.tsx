export { AppFrame as default } from '@/src/modules/shell/AppFrame'
export { CrashScreen as ErrorBoundary } from '@/src/modules/shell/CrashScreen'
