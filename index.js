import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { phoneServices } from './src/services/phone/phoneServices';

const services = phoneServices();
const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
