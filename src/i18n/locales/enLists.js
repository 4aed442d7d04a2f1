export const enLists = {
  'problem.listEmpty': 'It is empty.',
  'problem.listUnknown':
    'It lists no channels. Pick Takeout’s subscriptions.csv, an OPML file, another app’s export of subscriptions, or a plain text file of channel links.',
  'problem.listNotOpml': 'It is a web page or XML, but not OPML.',
  'problem.listBroken': 'It is damaged or cut off at line {{line}}.',
  'problem.listBrokenJson': 'It is damaged or cut off. Export it again.',
  'problem.listNotUtf8':
    'It is not UTF-8 text. If it is a zip archive, unpack it and pick the list inside. If it is a spreadsheet or other text, save it as CSV UTF-8.',
  'problem.listUnreadable': 'It couldn’t be opened.',
  'problem.listTooLarge': 'It is larger than {{max}} MB.',
  'problem.listTooLong': 'It has more than {{max}} channels.',
  'problem.listOverfull': 'It holds far more than a list of channels would. Export only the subscriptions.',
  'problem.listTooDeep': 'Its groups are nested more than {{max}} deep.',
};
