import { nativeEvent, phone } from '../phone'

const changes = nativeEvent()
const current = () => ({ isConnected: phone.connected, isInternetReachable: phone.connected })

export const addNetworkStateListener = changes.add
export const getNetworkStateAsync = async () => current()

/** For tests: the signal drops or returns. */
export function setConnected(connected) {
    phone.connected = connected
    changes.emit(current())
}
