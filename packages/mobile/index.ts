// The production entry point. It also runs with no screen, when the system
// starts the app for a step, a notification or a widget.

// These two fill gaps in Hermes, so they come first.
import 'expo';
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhonePlatform } from './src/platform/phonePlatform';
import { launch } from './src/services/launch';

const launched = launch(createPhonePlatform());

registerRootComponent(function Pawchime() {
  return createElement(App, { launch: launched });
});
