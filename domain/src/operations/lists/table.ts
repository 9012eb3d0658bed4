import { addListItem } from './addListItem'
import { addListItems } from './addListItems'
import { archiveListItem } from './archiveListItem'
import { archiveListItems } from './archiveListItems'
import { mergeListItems } from './mergeListItems'
import { reorderList } from './reorderList'
import { updateListItem } from './updateListItem'

export const listOperations = [
    addListItem,
    addListItems,
    archiveListItem,
    archiveListItems,
    mergeListItems,
    reorderList,
    updateListItem,
]
