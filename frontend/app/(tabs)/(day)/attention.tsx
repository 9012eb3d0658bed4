export { AttentionScreen as default } from '@/src/modules/attention/AttentionScreen'
