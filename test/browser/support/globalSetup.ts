import { exportApp } from "../../support/exportApp";
import { requirePrerequisites } from "../../support/prerequisites";
import { startSampleSystem } from "../../support/system";

/** Starts the one system that holds the sample. Tests only read it. */
export default async function globalSetup() {
  await requirePrerequisites();
  const system = await startSampleSystem(await exportApp("dev", "web"));
  process.env.SAMPLE_APP_URL = system.appUrl;
  process.env.SAMPLE_API_URL = system.apiUrl;
  return system.stop;
}
