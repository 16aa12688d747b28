import App from '../../App';
import { paintPage, showPage } from '../../desktop/page';

showPage(<App onTheme={paintPage} />);
