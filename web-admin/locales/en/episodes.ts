export const episodes = {
  hint: 'Short lessons in the app, each with its pictures and its quiz.',
  add: 'Add episode',
  edit: 'Edit episode',
  removal: 'It leaves the app. The points that its quiz has paid stay.',
  restore: 'It shows in the app again.',
  episode: 'Episode',
  title: 'Title',
  minutes: 'Minutes',
  slides: 'Slides',
  questions: 'Questions',
  quiz: 'Quiz',
  inApp: 'In the app',
  text: 'Text',
  question: 'Question',
  answer: 'Answer',
  isRight: 'This one is right',
  markRight: 'Mark the right answer.',
  parts: {
    slide: {
      name: 'slide {{number}}',
      add: 'Add slide',
    },
    question: {
      name: 'question {{number}}',
      add: 'Add question',
    },
    answer: {
      name: 'answer {{number}}',
      add: 'Add answer',
    },
  },
  moveUp: 'Move up',
  remove: 'Remove',
  pictures: {
    en: 'Picture',
    sr: 'Local picture, if it differs',
  },
  pictureLimits: 'PNG, JPEG, WEBP, up to {{megabytes}} MB',
  uploading: 'Uploading…',
  removePicture: 'Remove picture',
  picture: {
    errors: {
      bad_request: 'The file is not a PNG, JPEG or WebP picture.',
      too_large: 'This picture is too large. Make it smaller, then choose it again.',
    },
  },
};
