import { stopClock } from "../support/clock";

// The fixtures are dated as they load, which is before the first test.
stopClock();
beforeEach(stopClock);
