/** The explanations in iOS permission prompts, by Info.plist key. */

interface PermissionTexts {
  calendar: string;
  camera: string;
  location: string;
  microphone: string;
  photos: string;
  speech: string;
}

function mapToInfoPlistKeys(texts: PermissionTexts): Record<string, string> {
  return {
    // Only iOS 16 and older prompt for the calendar, but expo-calendar needs both keys at launch.
    NSCalendarsUsageDescription: texts.calendar,
    NSCalendarsFullAccessUsageDescription: texts.calendar,
    // The app never asks for reminders, but expo-calendar fails at launch without these keys.
    NSRemindersUsageDescription: texts.calendar,
    NSRemindersFullAccessUsageDescription: texts.calendar,
    NSCameraUsageDescription: texts.camera,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSMicrophoneUsageDescription: texts.microphone,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSSpeechRecognitionUsageDescription: texts.speech,
  };
}

export const PERMISSION_TEXTS = {
  ru: mapToInfoPlistKeys({
    calendar: 'Чтобы добавить событие из афиши в ваш календарь.',
    camera: 'Чтобы снять фото или видео для городской ленты.',
    location: 'Чтобы показать расстояние до организаций и обменников и вас на карте.',
    microphone: 'Чтобы искать голосом и записывать видео со звуком.',
    photos: 'Чтобы выбрать фото или видео для городской ленты.',
    speech: 'Чтобы превратить голосовой запрос в текст для поиска.',
  }),
  kk: mapToInfoPlistKeys({
    calendar: 'Афишадағы іс-шараны күнтізбеңізге қосу үшін.',
    camera: 'Қала таспасына фото немесе бейне түсіру үшін.',
    location:
      'Ұйымдар мен айырбастау пункттеріне дейінгі қашықтықты және сізді картада көрсету үшін.',
    microphone: 'Дауыспен іздеу және дыбысы бар бейне жазу үшін.',
    photos: 'Қала таспасына фото немесе бейне таңдау үшін.',
    speech: 'Дауыстық сұрауды іздеу мәтініне айналдыру үшін.',
  }),
};
