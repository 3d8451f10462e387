// React's scheduler keeps this object from before the timers are faked. The preset's `now` is a
// `jest.fn` on the real clock, which records millions of calls and slices work by machine load.
performance.now = () => Date.now();

// React captures a stack for each element in development, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 20;
