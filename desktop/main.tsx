import App from '../App';
import { paintPage, showPage } from './page';

showPage(<App onTheme={paintPage} />);
