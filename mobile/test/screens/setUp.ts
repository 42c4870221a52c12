import "../support/phone/nativeModules";
// It restarts the clock as it loads, so it comes before the clock is stopped.
import "expo-router/testing-library";
import "../units/setUp";
import "../support/console";

// React records a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;
