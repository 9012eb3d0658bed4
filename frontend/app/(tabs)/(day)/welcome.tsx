export { WelcomeScreen as default } from '@/src/modules/firm/SubscriptionScreen'
