export { askBeforeClosing as stayOpen } from '../../lib/ask-before-closing';
