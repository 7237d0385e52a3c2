// The app's words. Services and screens share one i18next instance.

import { LANGUAGES, type Language } from '@pawchime/shared/text/language';
import { createInstance, type ParseKeys } from 'i18next';
import about from './text/about';
import alarms from './text/alarms';
import alerts from './text/alerts';
import backup from './text/backup';
import board from './text/board';
import cats from './text/cats';
import common from './text/common';
import devices from './text/devices';
import furnishing from './text/furnishing';
import guidance from './text/guidance';
import home from './text/home';
import nearby from './text/nearby';
import onboarding from './text/onboarding';
import personality from './text/personality';
import pocket from './text/pocket';
import problems from './text/problems';
import room from './text/room';
import settings from './text/settings';
import street from './text/street';
import walk from './text/walk';
import watch from './text/watch';
import widget from './text/widget';

export const TEXT = {
  about,
  alarms,
  alerts,
  backup,
  board,
  cats,
  common,
  devices,
  furnishing,
  guidance,
  home,
  nearby,
  onboarding,
  personality,
  pocket,
  problems,
  room,
  settings,
  street,
  walk,
  watch,
  widget,
};

type EnglishText = { [Area in keyof typeof TEXT]: (typeof TEXT)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishText };
  }
}

export type TextKey = ParseKeys;

function textIn(language: Language) {
  return Object.fromEntries(
    Object.entries(TEXT).map(([area, text]) => [area, text[language]])
  );
}

// i18next's own would build and keep a formatter for every distinct count.
const numberFormats: Record<string, Intl.NumberFormat> = {};

function formatNumber(value: number, language = 'en'): string {
  return (numberFormats[language] ??= new Intl.NumberFormat(language)).format(
    value
  );
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(each => [each, { translation: textIn(each) }])
    ),
    // Nothing here is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
