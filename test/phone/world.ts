// Run in a process of its own, since the Admin SDK does not load under a phone's preset.
import { makeWorld } from '../support/world';

void makeWorld().then((world) => process.stdout.write(JSON.stringify(world), () => process.exit()));
