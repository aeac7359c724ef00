// Stands in for the reader's child process. The photo path selects its behavior.
process.on('message', photoPath => {
  if (photoPath === 'crash') {
    process.exit(1);
  }
  if (photoPath !== 'hang') {
    process.send({reading: {photoPath, processId: process.pid}});
  }
});
