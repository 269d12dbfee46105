export const transfer = {
  questionCount_one: '1 question',
  questionCount_other: '{{count}} questions',
  quizCount_one: '1 quiz',
  quizCount_other: '{{count}} quizzes',
  packs: {
    title: 'Starter packs',
    intro:
      'Ready-made quizzes in English and Spanish. They go live when you add them, and you can edit every question.',
    suggested: 'Suggested for you',
    others: 'More packs',
    added: 'Added',
    preview: 'Preview {{title}}',
    edition:
      'Food safety answers follow the {{edition}}. Your local rules may differ, so check them with your health department.',
    add_zero: 'Choose a pack',
    add_one: 'Add 1 pack',
    add_other: 'Add {{count}} packs',
    addThis: 'Add this pack',
    alreadyAdded: 'This pack is already in your content.',
    allAdded: 'You have added every starter pack.',
    done_zero: 'You already have these quizzes',
    done_one: '1 quiz added',
    done_other: '{{count}} quizzes added',
  },
  import: {
    title: 'Import questions',
    intro:
      'Choose a CSV or Excel file with one question in each row. You will see a preview before anything is added.',
    columnsTitle: 'Name your columns',
    columns: {
      statement: {title: 'Statement', subtitle: 'Up to 200 characters'},
      answer: {title: 'Answer', subtitle: 'TRUE or FALSE, yes or no, 1 or 0'},
      explanation: {
        title: 'Explanation',
        subtitle: 'Optional. Shown after answering',
      },
      topic: {title: 'Topic', subtitle: 'Optional. “General” when empty'},
    },
    limits: 'Up to 2,000 rows and 5 MB. Columns can be in any order.',
    template: 'Get the template',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    ready_zero: 'Nothing to import',
    ready_one: '1 ready',
    ready_other: '{{count}} ready',
    invalid_one: '1 to fix',
    invalid_other: '{{count}} to fix',
    duplicates_one: '1 duplicate',
    duplicates_other: '{{count}} duplicates',
    skipNotice:
      'Rows to fix are skipped. Correct them and import the file again; nothing is added twice.',
    row: 'Row {{number}}',
    sheetRow: '{{sheetName}}, row {{number}}',
    submit_one: 'Import 1 question',
    submit_other: 'Import {{count}} questions',
    done_zero: 'You already have these questions',
    done_one: '1 question imported',
    done_other: '{{count}} questions imported',
    doneMessage:
      'Staff see a question once it is in an active quiz. Pick 5 to 10 to make one.',
    makeQuiz: 'Make a quiz',
    showQuestions: 'See the questions',
    problems: {
      statement_missing:
        'The statement is empty. Write one, or delete the row.',
      statement_too_long: 'Shorten the statement to 200 characters.',
      answer_invalid: 'Write TRUE or FALSE in the Answer column.',
      explanation_too_long: 'Shorten the explanation to 300 characters.',
      topic_too_long: 'Shorten the topic to 40 characters.',
      translation_invalid:
        'Give the translation a statement of up to 200 characters and an explanation of up to 300, or leave both empty.',
      language_invalid:
        'Write English or Spanish in the Language column, or leave it empty.',
      status_invalid:
        'Write approved or draft in the Status column, or leave it empty.',
      extra_cells:
        'This row has more cells than the header. Name every column, and put text that has commas in quotes.',
      garbled_text:
        'Some characters are unreadable. Retype them and save the file as Excel or CSV UTF-8.',
      duplicate:
        'Already in your questions or higher up in this file. Reword it if it is a different question.',
    },
  },
  export: {
    title: 'Export questions',
    subtitle: 'A CSV file you can edit and import',
  },
  copy: {
    title: 'Copy quizzes',
    target: 'Copy to',
    targetPlaceholder: 'Choose a team',
    hint: 'Copies arrive as drafts, with their questions.',
    quizzes: 'Quizzes',
    selectAll: 'Select all',
    clear: 'Clear',
    submit_zero: 'Choose a quiz',
    submit_one: 'Copy 1 quiz',
    submit_other: 'Copy {{count}} quizzes',
    done_zero: '{{teamName}} already has these quizzes',
    done_one: '1 quiz copied to {{teamName}}',
    done_other: '{{count}} quizzes copied to {{teamName}}',
    doneMessage:
      'Copies arrive as drafts. Activate them in Content when you want that team to take them.',
    openTeam: 'Open {{teamName}}',
    noTeamTitle: 'No other team to copy to',
    noTeamMessage:
      'You can copy quizzes to any team where you are an admin. Create one for your other location, or ask its admin to make you one.',
    createTeam: 'Create a team',
    noQuizTitle: 'No quizzes to copy',
    noQuizMessage: 'Make a quiz in this team first.',
  },
  record: {
    title: 'Training record',
    intro:
      'A spreadsheet for an inspector or your files: who took which quiz and when, their score and the time spent.',
    person: 'Who',
    wholeTeam: 'Whole team',
    period: 'When',
    periods: {
      last30Days: 'Last 30 days',
      lastMonth: 'Last month',
      last12Months: 'Last 12 months',
      allTime: 'All time',
      custom: 'Choose dates',
    },
    firstDay: 'First day',
    lastDay: 'Last day',
    dateHint: 'Year-month-day',
    invalidDate: 'Write the date as year-month-day, like {{example}}.',
    submit: 'Save or share',
  },
  errors: {
    spreadsheet_too_large:
      'This file is too large. Keep it under 5 MB: remove pictures and other sheets, or save it as CSV.',
    spreadsheet_too_many_rows:
      'This file has more than 2,000 rows. Split it and import each part.',
    spreadsheet_no_header:
      'Add a row above your questions that names the Statement and Answer columns, as the template does.',
    spreadsheet_unsupported:
      'Save the file as CSV or Excel (.xlsx), without a password, and choose it again.',
    spreadsheet_damaged:
      "This file can't be read. Open it in your spreadsheet app and save a new copy as CSV or .xlsx.",
    spreadsheet_empty:
      'This file has no questions. Add one in each row below the header.',
    spreadsheet_repeated_column:
      'Two columns mean the same thing, such as Statement and Question. Rename or delete one.',
    spreadsheet_unclosed_quote:
      'A cell starts with a quotation mark (") but does not end with one. Remove the mark, or save the file as .xlsx.',
    invalid_date_range: 'Choose a last day on or after the first day.',
    training_record_too_long:
      'That is too much for one file. Choose a shorter period or one person.',
  },
};
