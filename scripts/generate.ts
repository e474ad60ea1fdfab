/** Writes the modules under src/generated/, which are built from the installed dependencies. */
import { generateLicences } from './generateLicences';
import { generateTerminalPage } from './generateTerminalPage';

generateLicences();
void generateTerminalPage();
