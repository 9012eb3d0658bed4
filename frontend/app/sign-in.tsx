export { SignInScreen as default } from '@/src/modules/account/SignInScreen'
