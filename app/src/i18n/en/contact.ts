export const contact = {
  notices: {
    empty: 'No notices yet',
    hint: 'Tap a notice to search for it on the web.',
  },
  boardRequest: {
    intro: 'Missing a board? Tell us which one to add.',
    boardName: 'Board name',
    note: 'Note (optional)',
    submit: 'Submit',
    sent: 'Request sent',
    history: 'Your requests',
    empty: 'No requests yet',
    statuses: { sent: 'Sent', under_review: 'Under review', added: 'Added', declined: 'Declined' },
  },
  messages: {
    category: 'Category',
    body: 'Message',
    send: 'Send',
    sent: 'Message sent',
    history: 'Your messages',
    empty: 'No messages yet',
    reply: 'Our team’s reply',
    statuses: { open: 'Open', answered: 'Answered', closed: 'Closed' },
    channel: 'Open messaging channel',
    channelFailed: 'Could not open the messaging channel.',
  },
};
