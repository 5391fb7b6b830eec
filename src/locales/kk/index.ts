import alerts from './alerts.json';
import auth from './auth.json';
import common from './common.json';
import directory from './directory.json';
import editor from './editor.json';
import editorContent from './editorContent.json';
import editorDirectory from './editorDirectory.json';
import events from './events.json';
import map from './map.json';
import media from './media.json';
import news from './news.json';
import organization from './organization.json';
import profile from './profile.json';
import rates from './rates.json';
import reviews from './reviews.json';

export default {
  alerts,
  auth,
  common,
  directory,
  editor,
  editorContent,
  editorDirectory,
  events,
  map,
  media,
  news,
  organization,
  profile,
  rates,
  reviews,
};
