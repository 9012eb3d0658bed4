export { ResumeSharingScreen as default } from '@/src/modules/firm/ResumeSharingScreen'
