// Preloaded into each child, so that none outlives a launcher that was killed outright.
process.once("disconnect", () => process.kill(process.pid));
process.channel?.unref();
