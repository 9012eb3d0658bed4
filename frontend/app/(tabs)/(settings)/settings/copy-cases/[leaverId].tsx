export { CopyCasesScreen as default } from '@/src/modules/firm/CopyCasesScreen'
