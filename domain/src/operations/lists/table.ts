import { addListItem } from './addListItem'
import { addListItems } from './addListItems'
import { archiveListItem } from './archiveListItem'
import { archiveListItems } from './archiveListItems'
import { mergeListItems } from './mergeListItems'
import { moveCourts } from './moveCourts'
import { reorderList } from './reorderList'
import { updateListItem } from './updateListItem'
import { updateListItems } from './updateListItems'

export const listOperations = [
    addListItem,
    addListItems,
    archiveListItem,
    archiveListItems,
    mergeListItems,
    moveCourts,
    reorderList,
    updateListItem,
    updateListItems,
]
