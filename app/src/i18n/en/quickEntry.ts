export const quickEntryWords = {
  figures: {
    oneNumber: 'Enter one number, with no range or words',
    examples: {
      gestationWeeks: 'Enter weeks, such as 39, 39+5 or 39-40',
      para: 'Only the number of births: 1 for P10011',
    },
  },
  usualCourse: {
    title: 'The usual course',
    hint: 'Read each line. Change what differs in its section below.',
    accept: 'All of this is right',
    accepted: 'Filled in',
  },
};
