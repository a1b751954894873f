// A native module that never answers must not leave its screen waiting for ever.

export default function giveUpAfter(ms, message, call) {
  let timer;
  const tooLong = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(message)), ms);
  });
  return Promise.race([call, tooLong]).finally(() => clearTimeout(timer));
}
