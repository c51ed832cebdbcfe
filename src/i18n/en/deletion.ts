export const deletion = {
  title_one: 'Delete this entry?',
  title_other: 'Delete {{countText}} entries?',
  message_one: 'It stays in Recently deleted for {{dayCount}} days.',
  message_other: 'They stay in Recently deleted for {{dayCount}} days.',
  messageWithReceipts_one:
    'Its receipt is deleted too. Both stay in Recently deleted for {{dayCount}} days.',
  messageWithReceipts_other:
    'Their receipts are deleted too. Everything stays in Recently deleted for {{dayCount}} days.',
  done_one: '1 entry deleted',
  done_other: '{{countText}} entries deleted',
  failed: "Couldn't delete. Nothing has been changed.",
  undoFailed: "Couldn't undo. Look in Settings, under Recently deleted.",
} as const;
