export const csv = {
  title: 'Spreadsheet (CSV)',
  intro:
    'Take your entries to Excel, Numbers or Google Sheets, or bring in a sheet that you already keep. Both work offline.',
  continue: 'Continue',
  line: 'Line {{lineNumber}}',
  export: {
    title: 'Export entries',
    subtitle: 'A file for you or your accountant',
    intro:
      'A CSV file with the date, title, amount and note of every entry. It opens in any spreadsheet.',
    allDates: 'All dates',
    share: 'Share CSV file',
    progress: 'Preparing your file',
    emptyRange: 'There are no entries on these dates. Choose other dates.',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Once you have entries, you can export them here.',
    addEntry: 'Log a sale or cost',
    loadFailed: "Couldn't read your entries",
    failed:
      "Couldn't make the file. Check that your phone has free space, then try again.",
  },
  import: {
    title: 'Import entries',
    subtitle: 'From a sheet saved as CSV',
    footnote:
      'A CSV file holds entries only. To keep your receipts and logo too, make a backup.',
    reading: 'Reading your sheet',
    saving: 'Adding your entries',
  },
  pick: {
    title: 'Bring in your sheet',
    message: 'Nothing is added until you check it.',
    tipsTitle: 'What you need',
    tips: {
      format: {
        title: 'A CSV file',
        subtitle: 'Save your sheet as CSV UTF-8',
      },
      columns: {
        title: 'A date, a title and an amount',
        subtitle: 'In any order, one sale or cost per row',
      },
      direction: {
        title: 'Money in and out, your way',
        subtitle: 'A minus, a type column or two columns',
      },
    },
  },
  refusals: {
    tooLarge: {
      title: 'This file is too large',
      message:
        'The limit is {{maxMegabytes}} MB. Split the sheet, for example by year, and import each part.',
    },
    tooManyRows: {
      title: 'This file has too many rows',
      message:
        'The limit is {{maxRowCountText}} rows. Split the sheet, for example by year, and import each part.',
    },
    notUtf8: {
      title: "This isn't a CSV UTF-8 file",
      message:
        'Open it in your spreadsheet, choose Save As or Download, and pick “CSV UTF-8”. Then import the new file.',
    },
    noRows: {
      title: 'This file has no entries',
      message:
        'A CSV file holds one tab only. Open the tab with your sales and costs, and save it again.',
    },
    noTable: {
      title: "Couldn't find a table in this file",
      message:
        'Give your sheet a row of column names such as Date, Title and Amount, and save it as CSV UTF-8.',
    },
    malformedQuotes: {
      title: 'Line {{lineNumber}} has a stray quotation mark',
      message:
        'The rows after it could be read wrongly. Remove the mark, save the file and choose it again.',
    },
    secondTable: {
      title: 'A second table starts on line {{lineNumber}}',
      message:
        'Save each table as its own file, and import them one at a time.',
    },
    unreadable: {
      title: "Couldn't open this file",
      message:
        "If it's in a cloud drive, download it to your phone first. Nothing has been changed.",
    },
  },
  columns: {
    title: 'Which column holds what?',
    message:
      'Choose one Amount column, or separate columns for money in and money out.',
    groups: {
      entry: 'Each entry',
      single: 'One amount column',
      separate: 'Or a column for each',
    },
    roles: {
      date: 'Date',
      title: 'Title',
      amount: 'Amount',
      type: 'In or out',
      moneyIn: 'Money in',
      moneyOut: 'Money out',
      note: 'Note',
    },
    change: 'Change the columns',
    none: 'None',
    unnamed: 'Column {{columnNumber}}',
    missing: {
      date: 'Choose the column with the dates.',
      title: 'Choose the column with the titles.',
      amount: 'Choose the column with the amounts.',
    },
  },
  questions: {
    dateOrder: {
      label: 'Date order',
      title: 'How does your sheet write dates?',
      message: 'Your answer applies to every date in the sheet.',
      dayFirst: 'Day first',
      monthFirst: 'Month first',
      yearFirst: 'Year first',
    },
    decimalSeparator: {
      label: 'Numbers',
      title: 'How does your sheet write numbers?',
      message: 'This amount can be read in two ways.',
      point: 'Like 1,234.50',
      comma: 'Like 1.234,50',
      exactReading: '{{value}} is {{amount}}',
      roundedReading: '{{value}} is about {{amount}}',
    },
    unsigned: {
      label: 'All amounts',
      title: 'Is this money in or money out?',
      message:
        "The sheet doesn't say. If it has both, put a minus before each cost, and choose the file again.",
    },
    signed: {
      label: 'Without a minus',
      title: 'What are the amounts without a minus?',
      message: 'The amounts with a minus become the opposite.',
    },
    negativeIn: {
      label: 'Sales with a minus',
      title: 'What is a sale with a minus?',
      message: "If it's a refund that you gave, choose Money out.",
    },
    negativeOut: {
      label: 'Costs with a minus',
      title: 'What is a cost with a minus?',
      message:
        "Only some costs have one. If it's a refund that you got, choose Money in.",
    },
    typeLabel: {
      label: 'Marked “{{value}}”',
      title: 'Is this money in or money out?',
      message: 'Your answer applies to every row marked “{{value}}”.',
    },
    emptyDate: {
      label: 'Rows without a date',
      title: 'Do you write each date only once?',
      message: 'If so, a row without a date can take the date above it.',
      import: 'Use the date above',
    },
    totalTitle: {
      label: 'Titled like a total',
      title: 'Is this a sale or cost of its own?',
      message:
        'If rows like this add up other rows, leave them out, or the money counts twice.',
      import: 'Import these',
    },
    longTitle: {
      label: 'Long titles',
      title: 'Shorten the long titles?',
      message: "The full text is kept in the entry's note.",
      import: 'Shorten them',
    },
    skip: 'Leave these out',
  },
  review: {
    submit_one: 'Import 1 entry',
    submit_other: 'Import {{countText}} entries',
    submitWithoutCount: 'Import',
    totals: 'What will be added',
    nothingNew: 'There is nothing new to add from this file.',
    knownIds_one:
      '1 entry is already in Activity or Recently deleted, and stays as it is there.',
    knownIds_other:
      '{{countText}} entries are already in Activity or Recently deleted, and stay as they are there.',
    otherCurrency:
      "Some amounts are marked {{labels}}. They're added as {{code}}, without conversion.",
    matches_one: '1 row matches an entry that you have',
    matches_other: '{{countText}} rows match entries that you have',
    matchesFootnote: 'A match has the same date, title and amount.',
    withoutMatches: {
      title: 'Leave matches out',
      subtitle: "I've logged these already",
    },
    withMatches: {
      title: 'Add matches too',
      subtitle: 'These are separate sales or costs',
    },
    chooseMatches: 'Choose what to do with matches.',
    rowErrorNotice_one: "1 row can't be imported as it is. See why below.",
    rowErrorNotice_other:
      "{{countText}} rows can't be imported as they are. See why below.",
    rowErrors: 'Rows to fix',
    rowQuestions: 'Rows to decide on',
    skippedRows: 'Other rows left out',
    showAll: 'See all {{countText}}',
    sample: 'How they will look',
    sampleRest: 'And {{countText}} more.',
    reading: 'How your sheet is read',
    column: 'From “{{name}}”',
    unusedColumns: 'Columns not imported: {{names}}.',
  },
  reasons: {
    amount: {
      required: 'The amount is empty or zero.',
      malformed: "The amount isn't a plain number.",
      tooManyDecimals: 'The amount has more than 2 decimals.',
      decimalsNotAllowed: 'Your currency has no decimals.',
      notPositive: 'The amount is zero.',
      tooLarge: 'The amount is 1 billion or more.',
    },
    date: {
      required: 'The date is empty.',
      malformed: "The date can't be read.\nWrite it like 2027-03-24.",
      serialNumber:
        'The date is a plain number. Format its column as dates, then save again.',
    },
    title: {
      required: 'The title is empty.',
      tooLong: 'The title is over {{maxTitleLength}} characters.',
    },
    note: { tooLong: 'The note is over {{maxNoteLength}} characters.' },
    unknownType: "It doesn't say whether it's money in or money out.",
    extraCells:
      'It has more cells than the sheet has columns. Look for a stray comma.',
    datedTotal: 'It looks like a total.',
    duplicateId:
      "It repeats another row's Salejot ID. For a new entry, empty that cell.",
    heading: "It's a heading or above the table.",
    total: "It's a total or a balance.",
    excluded: 'You chose to leave these out.',
  },
  done: {
    title_one: '1 entry imported',
    title_other: '{{countText}} entries imported',
    message: 'Your figures are up to date.',
    openActivity: 'Go to Activity',
  },
  undo: {
    lastImport: 'Last import',
    action: 'Undo this import',
    footnote:
      'You can undo an import until your next one. Entries that you have edited or given a receipt stay.',
    title_one: 'Remove 1 imported entry?',
    title_other: 'Remove {{countText}} imported entries?',
    message:
      "They don't go to Recently deleted. To get them back, import the file again.",
    changed_one: '1 entry that you have edited or given a receipt stays.',
    changed_other:
      '{{countText}} entries that you have edited or given a receipt stay.',
    confirm: 'Remove',
    done: 'Import undone',
    failed: "Couldn't undo the import. Nothing has been changed.",
    loadFailed: "Couldn't check your last import",
  },
} as const;
