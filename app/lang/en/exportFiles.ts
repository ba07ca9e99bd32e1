export const exportFiles = {
  emptyTitle: 'No saved files',
  emptyMessage: 'Tap the export button on any statistic to save its table here as a CSV file.',
  openProfitability: 'Open Profitability',
  saved: 'Saved {{time}}',
  file: 'CSV file',
  rename: 'Rename',
  fileName: 'File name',
  nameRequired: 'Enter a name',
  nameInvalid: 'Use only letters, digits, spaces, - and _',
  nameTaken: 'Another file has this name',
  deleteTitle: 'Delete this file?',
  deleteMessage: '{{name}} is removed from this phone. Copies that you have shared are not affected.',
};
