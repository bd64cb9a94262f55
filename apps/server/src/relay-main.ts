import '@riffcue/live-relay/process';
