export { AttentionScreen as default } from '@/src/modules/sync/AttentionScreen'
