import { phone } from '../phone'

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

export const getItemAsync = async (key) => phone.secrets.get(key) ?? null
export const deleteItemAsync = async (key) => void phone.secrets.delete(key)

export async function setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.')
    phone.secrets.set(key, value)
}
