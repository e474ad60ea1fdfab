/** Writes the modules under src/generated/, which are built from the installed dependencies. */
import { generateTerminalPage } from './generateTerminalPage';

void generateTerminalPage();
