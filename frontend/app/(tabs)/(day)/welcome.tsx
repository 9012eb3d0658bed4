export { WelcomeScreen as default } from '@/src/modules/account/SubscriptionScreen'
