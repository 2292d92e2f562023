import { DEMO_PROJECT_ID } from '../../../dev/ports';
import { HOST, PORTS } from '../../emulators/address';

/** The newest link that the Auth emulator would have e-mailed to an address. */
export async function linkSentTo(address: string): Promise<string> {
  const response = await fetch(
    `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.findLast(({ email }) => email === address).oobLink;
}
