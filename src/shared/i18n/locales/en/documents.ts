export const documents = {
  status: {
    processing: 'Processing',
    generating: 'Writing questions',
    ready: 'Ready',
    failed: 'Failed',
  },
  pageCount_one: '1 page',
  pageCount_other: '{{count}} pages',
  draftCount_one: '1 draft',
  draftCount_other: '{{count}} drafts',
  list: {
    emptyTitle: 'Turn your manuals into quizzes',
    emptyMessage:
      'Upload a checklist, menu or handbook. Truebite drafts questions from it and the assistant answers from it.',
    draftsWaiting_one: '1 draft is waiting for you.',
    draftsWaiting_other: '{{count}} drafts are waiting for you.',
    review: 'Review',
  },
  upload: {
    action: 'Upload a document',
    notice:
      'PDF, DOCX or TXT, up to 10 MB. Staff can ask the assistant about everything in the file, so leave out anything private.',
    progress: 'Uploading · {{percent}}',
    progressLabel: 'Upload progress',
    cancel: 'Cancel upload',
    done: 'Uploaded {{fileName}}',
  },
  detail: {
    title: 'Document',
    missingTitle: 'This document was deleted',
    missingMessage: 'Its questions are still in Content.',
    processingTitle: 'Reading your document',
    processingMessage: 'This takes a few seconds. You can leave this screen.',
    generatingTitle: 'Writing questions',
    generatingMessage:
      'This can take a few minutes. You can leave this screen.',
    generateTitle: 'Turn it into questions',
    generateMessage:
      'You get up to 20 drafts. Staff see only the ones you approve.',
    generate: 'Generate questions',
    generateMore: 'Generate more questions',
    draftsTitle_one: '1 draft to review',
    draftsTitle_other: '{{count}} drafts to review',
    draftsMessage: 'Check each one against the passage it came from.',
    reviewDrafts: 'Review drafts',
    noNewDrafts: 'No new questions were found this time.',
    flagged_one: '1 question came from the earlier file. Check that it holds.',
    flagged_other:
      '{{count}} questions came from the earlier file. Check that they hold.',
    openQuestions: 'Open questions',
    answering: 'The assistant answers from this file',
    answeringHint: 'Staff can ask about everything in it',
    approved_one: '1 approved question',
    approved_other: '{{count}} approved questions',
    coverage: '{{percent}} of the file used so far',
    keep: 'Keep without questions',
  },
  failure: {
    no_readable_text: 'No readable text',
    password_protected: 'Locked with a password',
    legacy_word_format: 'Old Word format',
    unsupported_file_type: 'Unsupported file',
    damaged_file: 'Damaged file',
    content_too_large: 'Too much to read',
    processing_failed: "Couldn't read the file",
    generation_failed: "Couldn't write questions",
  },
  replace: {
    action: 'Replace file',
    title: 'Replace this file?',
    message:
      'The assistant stops using the current file at once, and its questions are flagged for review. Staff can ask about everything in the new file.',
    confirm: 'Choose a file',
  },
  delete: {
    action: 'Delete document',
    title: 'Delete {{fileName}}?',
    message:
      'The assistant stops using it at once. Its questions stay and are flagged for review.',
    done: 'Document deleted',
  },
  review: {
    title: 'Review drafts',
    position: '{{position}} of {{total}}',
    draft: 'Draft',
    edit: 'Edit draft',
    answer: 'Answer',
    explanation: 'Explanation',
    outdated: 'The file behind this draft was replaced or deleted.',
    approve: 'Approve',
    discard: 'Discard',
    undo: {approved: 'Undo approval', discarded: 'Undo discard'},
    finishEarly: 'Finish',
    resume: 'Keep reviewing',
    emptyTitle: 'No drafts to review',
    emptyMessage: 'Generate questions from a document to get new drafts.',
    openDocuments: 'Open documents',
  },
  summary: {
    title_zero: 'No questions approved',
    title_one: '1 question approved',
    title_other: '{{count}} questions approved',
    discarded_one: '1 draft discarded',
    discarded_other: '{{count}} drafts discarded',
    quizTitle: 'Quiz title',
    plan_one: 'They become one quiz, active right away.',
    plan_other:
      'A quiz holds up to 10 questions, so they become {{count}} quizzes, active right away.',
    create_one: 'Make a quiz',
    create_other: 'Make {{count}} quizzes',
    created_one: 'Your quiz is active',
    created_other: '{{count}} quizzes are active',
    tooFew: 'A quiz needs 5 questions. Start one and add the rest.',
    startQuiz: 'Start a quiz',
    close: 'Close review',
  },
  errors: {
    no_readable_text:
      'It looks like a scan or a photo. Export the original as PDF or DOCX, or run text recognition on the scan, and upload that.',
    password_protected:
      'Open the file with its password, save a copy without one, and upload the copy.',
    legacy_word_format:
      'This is an old .doc file. Open it in Word, save it as DOCX or PDF, and upload that.',
    unsupported_file_type: 'Choose a PDF, DOCX or TXT file.',
    damaged_file:
      "The file can't be opened. Save or export it again and upload the new copy.",
    content_too_large:
      'The file holds too much to read at once. Split it into smaller files.',
    processing_failed: 'Something went wrong on our side. Please try again.',
    generation_failed:
      "The question writer didn't respond. Until you retry or keep the document, the assistant won't use it.",
    document_too_large:
      'This file is over 10 MB. Split it or save it with smaller pictures.',
    too_many_documents: 'You have 200 documents. Delete one to add another.',
    document_not_ready: "This document isn't ready yet.",
    document_not_failed: 'Someone has already dealt with this document.',
  },
};
