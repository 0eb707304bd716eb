import { registerRootComponent } from 'expo';
import { App } from './App';
import { adapters } from './adapters';

function Root() {
  return <App adapters={adapters} serverUrl={process.env.EXPO_PUBLIC_SERVER_URL} />;
}

registerRootComponent(Root);
