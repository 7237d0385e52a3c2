// The Living Room.

import { defineText } from '../defineText';
import doings from './roomDoings';

export default defineText(doings);
