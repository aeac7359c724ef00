export const offline = {
  offline: {
    banner: 'Offline',
    guideUnavailable:
      'This guide’s items and history load when you are back online.',
    notesUnavailable: 'Earlier notes load when you are back online.',
    localSearch: 'Searching only the guides saved on this device.',
    refused_one: '{{count, number}} draft or note needs attention in Guides',
    refused_other:
      '{{count, number}} drafts and notes need attention in Guides',
    waiting: 'Waiting to sync',
    waitingHint: 'Saved on this device until you are back online.',
    needsAttention: 'Needs attention',
    needsAttentionHint: 'Could not sync. What you typed is kept here.',
    noteOnGuide: 'Note on guide {{number}}',
    showAll: 'Show all {{total, number}}',
    showFewer: 'Show fewer',
    fix: 'Fix draft',
    discardDraft: 'Discard draft',
    discardEdit: 'Discard my changes',
    discard: {
      draft: {
        title: 'Discard this draft?',
        message:
          'It has not synced, so it is deleted for good, with its notes.',
      },
      edit: {
        title: 'Discard your changes?',
        message: 'The guide stays as your organization last saved it.',
      },
      note: {
        title: 'Discard this note?',
        message: 'It has not synced, so it is deleted for good.',
      },
    },
  },
};
