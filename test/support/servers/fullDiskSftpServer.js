/**
 * Usage: `node fullDiskSftpServer.js FREE_BLOCK_COUNT SFTP_SERVER [ARGUMENT…]`. A filter in front of
 * OpenSSH's sftp-server that gives the replies of a failing disk, which a test cannot mount without
 * root: every write fails with the generic status, and statvfs reports FREE_BLOCK_COUNT free blocks.
 */
const { Buffer } = require('node:buffer');
const { spawn } = require('node:child_process');

const PACKET_TYPE = { write: 6, status: 101, extendedReply: 201 };
const STATUS_FAILURE = 4;
const HEADER_LENGTH = 9;
/** A statvfs reply has eleven 64-bit fields, of which the fifth is f_bavail. */
const STATVFS_REPLY_LENGTH = HEADER_LENGTH + 11 * 8;
const FREE_BLOCK_COUNT_OFFSET = HEADER_LENGTH + 4 * 8;

const [freeBlockCount, programPath, ...args] = process.argv.slice(2);
const server = spawn(programPath, args, { stdio: ['pipe', 'pipe', 'inherit'] });

function readPackets(stream, handlePacket) {
  let pending = Buffer.alloc(0);
  stream.on('data', (chunk) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= 4 && pending.length >= 4 + pending.readUInt32BE(0)) {
      const packet = pending.subarray(0, 4 + pending.readUInt32BE(0));
      pending = pending.subarray(packet.length);
      handlePacket(packet);
    }
  });
}

readPackets(process.stdin, (request) => {
  if (request[4] !== PACKET_TYPE.write) return server.stdin.write(request);
  // The request id and the status are followed by an empty message and an empty language tag.
  const reply = Buffer.alloc(HEADER_LENGTH + 12);
  reply.writeUInt32BE(reply.length - 4);
  reply[4] = PACKET_TYPE.status;
  request.copy(reply, 5, 5, HEADER_LENGTH);
  reply.writeUInt32BE(STATUS_FAILURE, HEADER_LENGTH);
  process.stdout.write(reply);
});

readPackets(server.stdout, (reply) => {
  if (reply[4] === PACKET_TYPE.extendedReply && reply.length === STATVFS_REPLY_LENGTH) {
    reply.writeBigUInt64BE(BigInt(freeBlockCount), FREE_BLOCK_COUNT_OFFSET);
  }
  process.stdout.write(reply);
});

process.stdin.on('end', () => server.stdin.end());
