// Words.

import { defineText } from '../defineText';

export default defineText({ en: {}, 'zh-Hant': {}, 'zh-Hans': {}, ja: {} });
