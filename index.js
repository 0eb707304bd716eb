import { registerRootComponent } from 'expo';
import { App } from './App';
import { adapters } from './adapters';

// The setting may end in a slash.
const serverUrl = new URL(process.env.EXPO_PUBLIC_SERVER_URL).origin;

function Root() {
  return <App adapters={adapters} serverUrl={serverUrl} />;
}

registerRootComponent(Root);
